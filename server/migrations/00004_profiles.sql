-- +goose Up
CREATE TABLE profiles (
    user_id                uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    display_name           text NOT NULL,
    style_id               text REFERENCES styles (id),
    stance                 text NOT NULL CHECK (stance IN ('orthodox', 'southpaw')),
    time_zone              text NOT NULL,
    total_xp               integer NOT NULL CHECK (total_xp >= 0),
    consecutive_pass_count integer NOT NULL,
    solid_guard_count      integer NOT NULL,
    past_weakness_scores   jsonb NOT NULL,
    created_at             timestamptz NOT NULL
);

CREATE TABLE lesson_progress (
    user_id                uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    lesson_id              text NOT NULL REFERENCES lessons (id),
    attempt_count          integer NOT NULL,
    fail_count_before_pass integer NOT NULL,
    first_score            integer NOT NULL,
    best_score             integer NOT NULL,
    first_pass_at          timestamptz,
    PRIMARY KEY (user_id, lesson_id)
);

-- One row for each verdict. It outlives the submission, so submission_id is not a foreign key.
CREATE TABLE xp_awards (
    submission_id uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    xp            integer NOT NULL CHECK (xp >= 0),
    awarded_at    timestamptz NOT NULL
);
CREATE INDEX xp_awards_user_time ON xp_awards (user_id, awarded_at);

-- The part of a result that charts and averages read. It is deleted with the submission.
CREATE TABLE result_scores (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    submission_id   uuid NOT NULL UNIQUE REFERENCES submissions (id) ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    lesson_id       text NOT NULL REFERENCES lessons (id),
    recorded_at     timestamptz NOT NULL,
    overall_score   smallint NOT NULL,
    stance_score    smallint,
    guard_score     smallint,
    rotation_score  smallint,
    balance_score   smallint,
    extension_score smallint,
    recovery_score  smallint,
    tip             text NOT NULL,
    criteria        jsonb NOT NULL
);
CREATE INDEX result_scores_user_time ON result_scores (user_id, recorded_at, id);
CREATE INDEX result_scores_user_lesson_time ON result_scores (user_id, lesson_id, recorded_at, id);

CREATE TABLE earned_milestones (
    user_id      uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    milestone_id text NOT NULL,
    earned_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, milestone_id)
);

-- +goose Down
DROP TABLE earned_milestones, result_scores, xp_awards, lesson_progress, profiles;
