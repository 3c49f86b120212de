CREATE DOMAIN email_address AS text CHECK (VALUE = lower(VALUE));

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  tier text NOT NULL CHECK (tier IN ('basic', 'pro', 'fleet')),
  contract_status text NOT NULL CHECK (contract_status IN ('active', 'past_due', 'cancelled', 'none')),
  contract_ends date,
  past_due_since date,
  billing_customer_id text,
  CONSTRAINT past_due_has_start CHECK ((contract_status = 'past_due') = (past_due_since IS NOT NULL))
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email email_address NOT NULL UNIQUE,
  password_hash text,
  -- Set once the user has redeemed a code that was mailed to this address.
  email_verified_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- An open invite is a member with status 'invited'. Status 'removed' is the tombstone.
CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  role text NOT NULL CHECK (role IN ('manager', 'driver')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  invited_email email_address,
  invited_by uuid REFERENCES users ON DELETE SET NULL,
  invite_code_hash bytea UNIQUE,
  expires_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT active_member_has_user CHECK (status <> 'active' OR user_id IS NOT NULL),
  CONSTRAINT only_invite_has_code
    CHECK ((status = 'invited') = (invite_code_hash IS NOT NULL AND expires_at IS NOT NULL))
);
CALL enable_sync('members');
CREATE UNIQUE INDEX members_one_active_per_user ON members (user_id) WHERE status = 'active';
CREATE INDEX ON members (org_id, changed_at);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE magic_codes (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON magic_codes (user_id);

-- The layout that rate-limiter-flexible expects. Unlogged: losing the counters in a crash is harmless.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
