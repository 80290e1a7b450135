-- A row in every table of revision 0001. The audit hashes are keyed with the test's AUDIT_KEY.
INSERT INTO entity VALUES (:entity_id, 'Muster AG', '', 'ZH', 'CHF', 'services', now(), 1);
INSERT INTO location VALUES (gen_random_uuid(), :entity_id, 'Lakeside', NULL, true, 1);
INSERT INTO user_account
VALUES (:user_id, 'anna@example.com', true, NULL, 'Anna', 'Keller', 'de', now());
INSERT INTO user_session
VALUES (gen_random_uuid(), :user_id, encode(sha256(:token), 'hex'), '2027-05-01');
INSERT INTO link_token VALUES (gen_random_uuid(), 'magic', :user_id, '2027-05-01');
INSERT INTO outgoing_mail
VALUES (gen_random_uuid(), 'anna@example.com', 'Subject', 'Text', '<p>Text</p>', 0, now());
INSERT INTO membership
VALUES (:membership_id, :entity_id, :user_id, 'anna@example.com', 'admin', '{}', 'active');

INSERT INTO employee VALUES (:employee_id, :entity_id, :membership_id, 'Anna', 'Keller', 1);
INSERT INTO working_time_model
VALUES (:model_id, :entity_id, 'Standard', 'cantonal', true, 40, 45, '{1,2,3,4,5}', 4, 1);
INSERT INTO employment_contract VALUES (
    gen_random_uuid(), :entity_id, :employee_id, :model_id, '2027-03-05', NULL,
    100, 'monthly', 40, 45, '{1,2,3,4,5}', 4
);

-- The employment starts on a Friday, with 9 hours of work against a target of 8.
INSERT INTO week VALUES (
    :employee_id, '2027-03-01', :entity_id, 'approved', '{0,0,0,0,540,0,0}', '[]', 0, 0,
    '{
        "daily_target_minutes": [480, 480, 480, 480, 480, 0, 0],
        "daily_worked_minutes": [0, 0, 0, 0, 540, 0, 0],
        "daily_credited_minutes": [480, 480, 480, 480, 0, 0, 0],
        "daily_overtime_minutes": [0, 0, 0, 0, 60, 0, 0],
        "max_weekly_minutes": 2700
    }',
    '', :user_id, '2027-03-08 08:00Z', 1
);
INSERT INTO time_entry VALUES (
    :time_entry_id, :entity_id, :employee_id, '2027-03-01',
    '2027-03-05 07:00Z', '2027-03-05 17:00Z', '2027-03-05 07:00Z', 'clock', NULL, false, 1
);
INSERT INTO pause
VALUES (gen_random_uuid(), :time_entry_id, '2027-03-05 11:00Z', '2027-03-05 12:00Z');
INSERT INTO clock_event VALUES (
    :time_entry_id, :entity_id, :employee_id, :time_entry_id, 'start',
    '2027-03-05 07:00Z', '2027-03-05 07:00Z'
);

INSERT INTO audit_event VALUES (
    :audit_event_id, :entity_id, 1, :user_id, 'entity', :entity_id, 'created',
    '{"name": "Muster AG"}', '2027-03-01 08:00Z',
    'bfe336fc2c3b4e7c3a74913598dcab47382e2d990605d274f2f5551986d0656a'
);
INSERT INTO audit_chain VALUES (
    :entity_id, 1,
    'bfe336fc2c3b4e7c3a74913598dcab47382e2d990605d274f2f5551986d0656a',
    'ac3a54c7259c02d01bbd6a79f97bd9012dbd25051e11a605f356cdea609420be'
);
