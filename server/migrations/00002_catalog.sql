-- +goose Up
-- Content that leaves the content directory is retired, never deleted: profiles and results refer to it.
CREATE TABLE styles (
    id            text PRIMARY KEY,
    sort_order    integer NOT NULL,
    name          text NOT NULL,
    nickname      text NOT NULL,
    description   text NOT NULL,
    color         text NOT NULL,
    emphasis_tags jsonb NOT NULL,
    image_key     text NOT NULL,
    is_retired    boolean NOT NULL
);

CREATE TABLE lessons (
    id                   text PRIMARY KEY,
    sort_order           integer NOT NULL,
    title                text NOT NULL,
    thai_name            text,
    category             text NOT NULL,
    difficulty           integer NOT NULL,
    required_xp          integer NOT NULL,
    base_xp              integer NOT NULL,
    style_weights        jsonb NOT NULL,
    camera_side          text NOT NULL,
    criterion_categories jsonb NOT NULL,
    video_key            text NOT NULL,
    poster_key           text NOT NULL,
    figure_key           text NOT NULL,
    introduction         text NOT NULL,
    steps                jsonb NOT NULL,
    safety_note          text,
    technique            jsonb NOT NULL,
    captions             jsonb NOT NULL,
    reference            jsonb NOT NULL,
    is_retired           boolean NOT NULL
);

CREATE TABLE criteria (
    id             text PRIMARY KEY,
    lesson_id      text NOT NULL REFERENCES lessons (id),
    sort_order     integer NOT NULL,
    title          text NOT NULL,
    description    text NOT NULL,
    category       text NOT NULL,
    weight         double precision NOT NULL,
    pass_threshold integer NOT NULL,
    measurement    jsonb NOT NULL,
    range          jsonb NOT NULL,
    wording        jsonb NOT NULL,
    UNIQUE (lesson_id, sort_order)
);

-- +goose Down
DROP TABLE criteria, lessons, styles;
