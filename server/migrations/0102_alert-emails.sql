-- Up Migration

-- What each user was last told about a notice for one day. Rows of past days are deleted.
CREATE TABLE mailed_alerts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  date date NOT NULL,
  -- The version of the notice that was mailed; a correction moves notices.published_at past it.
  published_at timestamptz(3) NOT NULL,
  severity notice_severity NOT NULL,
  is_lifted boolean NOT NULL,
  PRIMARY KEY (user_id, notice_id, date)
);
CREATE INDEX ON mailed_alerts (date);

-- Users whose last alert the SMTP server refused permanently.
CREATE TABLE alert_email_backoffs (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  retry_at timestamptz(3) NOT NULL
);

-- Down Migration
DROP TABLE alert_email_backoffs, mailed_alerts;
