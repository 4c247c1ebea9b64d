CREATE TYPE code_purpose AS ENUM ('sign_in', 'delete_account');
CREATE TYPE sex AS ENUM ('female', 'male', 'other');
CREATE TYPE distance_unit AS ENUM ('km', 'mi');
CREATE TYPE body_units AS ENUM ('metric', 'imperial');
CREATE TYPE calorie_estimate AS ENUM ('standard', 'personalised');
CREATE TYPE workout_type AS ENUM ('run', 'treadmill', 'bike', 'elliptical', 'rowing');
CREATE TYPE workout_origin AS ENUM ('recorded', 'manual', 'gpx', 'health');
CREATE TYPE calories_source AS ENUM ('computed', 'machine', 'health');
CREATE TYPE resource AS ENUM ('workout', 'route');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    invite_code text UNIQUE,
    -- Incremented by every write to the user's workouts and routes. It is the pull cursor.
    revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE profiles (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    display_name text,
    weight_kg double precision NOT NULL,
    height_cm double precision NOT NULL,
    birth_year integer NOT NULL,
    sex sex NOT NULL,
    units distance_unit NOT NULL,
    body_units body_units NOT NULL,
    calorie_estimate calorie_estimate NOT NULL,
    favourite_beer jsonb,
    background_tracking boolean NOT NULL,
    voice_cues boolean NOT NULL,
    auto_pause boolean NOT NULL
);

CREATE TABLE sessions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, token_hash)
);

CREATE TABLE email_codes (
    email text NOT NULL,
    purpose code_purpose NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);

CREATE TABLE invite_acceptances (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    accepted_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON invite_acceptances (inviter_id);

CREATE TABLE routes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    name text NOT NULL,
    polyline text NOT NULL,
    distance_m integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, revision)
);

CREATE TABLE workouts (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    workout_type workout_type NOT NULL,
    origin workout_origin NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    utc_offset_min integer NOT NULL,
    duration_sec integer NOT NULL,
    distance_m integer,
    calories integer NOT NULL,
    calories_source calories_source NOT NULL,
    beers_earned double precision NOT NULL,
    weight_kg_snapshot double precision NOT NULL,
    met_multiplier double precision NOT NULL,
    beer_name_snapshot text NOT NULL,
    beer_kcal_snapshot integer NOT NULL,
    elevation_gain_m integer,
    avg_hr integer,
    max_hr integer,
    best_1k_sec integer,
    best_mile_sec integer,
    best_5k_sec integer,
    best_10k_sec integer,
    best_half_marathon_sec integer,
    route_id uuid,
    notes text,
    preview_polylines text[] NOT NULL,
    point_count integer NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, revision),
    FOREIGN KEY (user_id, route_id) REFERENCES routes ON DELETE SET NULL (route_id)
);
CREATE INDEX ON workouts (user_id, route_id) WHERE route_id IS NOT NULL;

-- Parallel arrays of up to 5,000 points take an eighth of the space of a row per point.
CREATE TABLE track_chunks (
    user_id uuid NOT NULL,
    workout_id uuid NOT NULL,
    chunk_index integer NOT NULL,
    timestamps_ms double precision[] NOT NULL,
    lats double precision[] NOT NULL,
    lons double precision[] NOT NULL,
    accuracies_m double precision[] NOT NULL,
    altitudes_m double precision[] NOT NULL,
    segment_indexes integer[] NOT NULL,
    PRIMARY KEY (user_id, workout_id, chunk_index),
    FOREIGN KEY (user_id, workout_id) REFERENCES workouts ON DELETE CASCADE
);

CREATE TABLE tombstones (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    resource resource NOT NULL,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (user_id, resource, id),
    UNIQUE (user_id, resource, revision)
);

CREATE TABLE rate_limits (
    subject text NOT NULL,
    name text NOT NULL,
    request_count bigint NOT NULL,
    resets_at timestamptz NOT NULL,
    PRIMARY KEY (subject, name)
);

CREATE TABLE job_runs (
    name text PRIMARY KEY,
    started_at timestamptz NOT NULL
);
