-- +goose Up
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    -- 'password|<id>' or '<issuer>|<subject>'.
    auth_subject  text        NOT NULL,
    email         text,
    password_hash text,
    created_at    timestamptz NOT NULL,
    -- Set when the user asks for deletion. A job then removes the row.
    locked_at     timestamptz
);
CREATE UNIQUE INDEX users_auth_subject_key ON users (auth_subject) WHERE locked_at IS NULL;
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE password_hash IS NOT NULL AND locked_at IS NULL;
CREATE INDEX users_locked_at_idx ON users (locked_at) WHERE locked_at IS NOT NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

CREATE TABLE password_resets (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash     bytea       NOT NULL,
    attempt_count integer     NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE password_resets, sessions, users;
