-- +goose Up
CREATE TABLE submissions (
    id                     uuid PRIMARY KEY,
    user_id                uuid             NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The id and title are copies, so a submission outlives any edit of the catalogue.
    lesson_id              text             NOT NULL,
    lesson_title           text             NOT NULL,
    source                 text             NOT NULL CHECK (source IN ('record', 'upload')),
    duration_sec           double precision NOT NULL,
    size_bytes             bigint           NOT NULL,
    status                 text             NOT NULL
        CHECK (status IN ('uploading', 'queued', 'analysing', 'done', 'failed', 'cancelled')),
    error_code             text CHECK ((error_code IS NOT NULL) = (status = 'failed')),
    error_detail           text,
    verdict                text CHECK ((verdict IS NOT NULL) = (status = 'done')),
    -- Retries by the user, and starts of the analysis since the last of them.
    retry_count            integer          NOT NULL DEFAULT 0,
    analysis_attempt_count integer          NOT NULL DEFAULT 0,
    -- Storage keys, each null while its object does not exist.
    original_key           text,
    clip_key               text,
    thumbnail_key          text,
    pose_track_key         text,
    created_at             timestamptz      NOT NULL,
    updated_at             timestamptz      NOT NULL
);
CREATE INDEX submissions_history_idx ON submissions (user_id, created_at, id);
CREATE INDEX submissions_history_by_lesson_idx ON submissions (user_id, lesson_id, created_at, id);
CREATE INDEX submissions_history_by_verdict_idx ON submissions (user_id, verdict, created_at, id);
CREATE INDEX submissions_uploading_idx ON submissions (updated_at) WHERE status = 'uploading';
CREATE INDEX submissions_with_original_idx ON submissions (updated_at) WHERE original_key IS NOT NULL;

CREATE TABLE analysis_results (
    submission_id uuid PRIMARY KEY REFERENCES submissions ON DELETE CASCADE,
    scores        jsonb   NOT NULL,
    growth        jsonb   NOT NULL,
    xp_awarded    integer NOT NULL,
    model_version text    NOT NULL
);

-- A deleted id stays reserved, so that a repeated request cannot earn XP twice.
CREATE TABLE deleted_submissions (
    id        uuid PRIMARY KEY,
    user_id   uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    has_files boolean NOT NULL
);
CREATE INDEX deleted_submissions_user_id_idx ON deleted_submissions (user_id);
CREATE INDEX deleted_submissions_has_files_idx ON deleted_submissions (id) WHERE has_files;

-- +goose Down
DROP TABLE deleted_submissions, analysis_results, submissions;
