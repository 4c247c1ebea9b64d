-- Untappd data, shared by all users. `value` is null until the first refresh of `key` succeeds.
CREATE TABLE untappd_cache (
    key jsonb PRIMARY KEY,
    value jsonb,
    fetched_at timestamptz,
    used_at timestamptz NOT NULL DEFAULT now(),
    -- One instance at a time holds the lease to refresh a key.
    leased_until timestamptz NOT NULL DEFAULT '-infinity',
    retry_at timestamptz NOT NULL DEFAULT '-infinity',
    CHECK ((value IS NULL) = (fetched_at IS NULL))
);

-- One row per upstream call. It outlives its user, so deleting an account refunds no calls.
CREATE TABLE untappd_calls (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    purpose text NOT NULL CHECK (purpose IN ('venues', 'search', 'spare')),
    user_id uuid REFERENCES users ON DELETE SET NULL,
    called_at timestamptz NOT NULL DEFAULT now()
);

-- A single row, whose lock serialises reservations across instances.
CREATE TABLE untappd_budget (
    id boolean PRIMARY KEY DEFAULT true CHECK (id),
    paused_until timestamptz NOT NULL DEFAULT '-infinity'
);

INSERT INTO untappd_budget DEFAULT VALUES;
