-- pg_dump of a test database that the release with migration 0009 wrote, followed by its queued jobs. Never edit it.
-- The first migration loads the areas and categories. The token of each app session is its user's username.

INSERT INTO public.users (uid, username, password_hash, name, email, mobile, area_id, role, department, designation, ward_nos, permissions, active, created_at, portal_user_id, language) VALUES
	('89bbb987-7380-414f-8c16-e353d3e176c6', 'citizen', '$argon2id$v=19$m=19456,t=2,p=1$B5rkOyJNAzSezRgvCfn6aQ$yogFtmfadOYjAzdUOcaUu5zrlWQWv0erPrHiY7VBSHI', 'Lakshmi Rao', 'citizen@example.org', '9000000017', 'mvp-colony', 'citizen', NULL, NULL, '{}', '{}', true, '2099-01-05 04:00:10+00', NULL, 'en'),
	('79e3b7ba-817b-4837-9f7e-dd8e7d85b619', 'portal_user', '$argon2id$v=19$m=19456,t=2,p=1$lR1LWJKSE96O1ezCahHXwA$1Lx/CdtUBLJh86cwDDuY4Ee1x7V0UpO0xp0C2fAfOow', 'Padmaja Varma', 'portal_user@example.org', NULL, NULL, 'citizen', NULL, NULL, '{}', '{}', true, '2099-01-05 04:00:30+00', 'CP-portal_user', 'te'),
	('2c3e7aca-1b19-4158-afdc-9554f8508d8c', 'officer', '$argon2id$v=19$m=19456,t=2,p=1$d2eTGuW9mIEsQOZj7o7DGw$TtKTv1n3B6io1+F8HMyFuGaSkAsYS3x42pQm1oOCrCY', 'S. Naidu', 'officer@example.org', '9000000017', 'mvp-colony', 'official', 'Public Health', 'Sanitary Inspector', '{18}', '{}', true, '2099-01-05 04:00:40+00', NULL, 'en'),
	('03d46192-09dc-46d6-b891-f5ea74788574', 'admin', '$argon2id$v=19$m=19456,t=2,p=1$d2eTGuW9mIEsQOZj7o7DGw$TtKTv1n3B6io1+F8HMyFuGaSkAsYS3x42pQm1oOCrCY', 'G. Murthy', 'admin@example.org', '9000000017', 'mvp-colony', 'official', NULL, 'Commissioner', '{}', '{assignComplaints,handleSos,readHealth,editCityData,manageStaff}', true, '2099-01-05 04:00:40+00', NULL, 'en'),
	('fea82b45-ba75-4625-aecf-1ee345b373ea', 'deleted-fea82b45-ba75-4625-aecf-1ee345b373ea', NULL, 'Deleted account', 'deleted-fea82b45-ba75-4625-aecf-1ee345b373ea', NULL, NULL, 'citizen', NULL, NULL, '{}', '{}', false, '2099-01-05 04:00:20+00', NULL, 'en');

INSERT INTO public.audit_events (sequence_no, at, actor_uid, action, subject_uids, details) OVERRIDING SYSTEM VALUE VALUES
	(1, '2099-01-13 04:03:50+00', '03d46192-09dc-46d6-b891-f5ea74788574', 'listHealthUpdates', '{89bbb987-7380-414f-8c16-e353d3e176c6}', '{}');

INSERT INTO public.tax_accounts (id, sequence_no, uid, type, assessment_no, owner_name, added_at, deleted_at) OVERRIDING SYSTEM VALUE VALUES
	('4f8d02fc-944a-42e2-b2fa-b484ba352c8a', 1, '89bbb987-7380-414f-8c16-e353d3e176c6', 'vacantLand', '2045518830', 'Lakshmi Rao', '2099-01-13 04:03:00+00', NULL);

INSERT INTO public.bill_snapshots (account_id, outstanding, due_date, lines, fetched_at) VALUES
	('4f8d02fc-944a-42e2-b2fa-b484ba352c8a', 1680, '2099-03-31', '[{"paid": 2760, "year": "2095-96", "demand": 2760}, {"paid": 2940, "year": "2096-97", "demand": 2940}, {"paid": 3150, "year": "2097-98", "demand": 3150}, {"paid": 1680, "year": "2098-99", "demand": 3360}]', '2099-01-13 04:03:00+00');

INSERT INTO public.bins (id, qr_payload, ward_no, lat, lng, officer_uid, active) VALUES
	('18-032', 'https://bins.example.org/18-032', 18, 17.7449, 83.3368, '2c3e7aca-1b19-4158-afdc-9554f8508d8c', true);

INSERT INTO public.complaints (id, sequence_no, complaint_id, uid, name, mobile, kind, category, description, photo_ids, lat, lng, address, postcode, area_id, area, locality, ward_no, status, assigned_to, reopen_count, resolution_code, resolved_at, due_at, created_at, updated_at, forward_state, forward_lease_expires_at, forward_failure_count, forward_refusal_status, landmark, bin_id) OVERRIDING SYSTEM VALUE VALUES
	('acfbedbb-77b8-4975-88c3-df6090698af7', 2, 'GR-2099-004513', '89bbb987-7380-414f-8c16-e353d3e176c6', 'Lakshmi Rao', '9000000017', 'bin', 'binClearance', '', '{}', 17.7449, 83.3368, 'MVP Colony, Ward 18', '530017', 'mvp-colony', 'MVP Colony', 'MVP Colony', 18, 'Assigned', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', 0, NULL, NULL, '2099-01-06 04:01:30+00', '2099-01-05 04:01:30+00', '2099-01-05 04:01:30+00', 'delivered', NULL, 0, NULL, NULL, '18-032'),
	('3bff086f-6b55-4960-be5d-18bde6f0255d', 3, 'GR-2099-004514', '89bbb987-7380-414f-8c16-e353d3e176c6', 'Lakshmi Rao', '9000000017', 'sanitation', 'garbageDump', 'వీధిలో చెత్త పేరుకుపోయింది', '{d18c5821-2555-461d-a880-d855c4b0ad9f}', 17.7431, 83.3381, 'MVP Colony, Ward 18', '530017', 'mvp-colony', 'MVP Colony', 'MVP Colony', 18, 'Resolved', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', 1, 'fixed', '2099-01-13 04:02:20+00', '2099-01-14 04:01:40+00', '2099-01-13 04:01:40+00', '2099-01-13 04:02:20+00', 'delivered', NULL, 0, NULL, 'Park gate', NULL),
	('7dea70ef-6757-47e3-bb55-7060bfdec2f4', 1, 'GR-2099-004512', 'fea82b45-ba75-4625-aecf-1ee345b373ea', '', NULL, 'issue', 'garbageNotCollected', 'The bin beside the park gate is full.', '{}', 17.7431, 83.3381, 'MVP Colony, Ward 18', '530017', 'mvp-colony', 'MVP Colony', 'MVP Colony', 18, 'Closed', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', 0, 'fixed', '2099-01-05 04:01:10+00', '2099-01-06 04:00:50+00', '2099-01-05 04:00:50+00', '2099-01-13 04:03:10+00', 'delivered', NULL, 0, NULL, NULL, NULL),
	('1388fdc8-d751-405e-8cd8-4f30084859d6', 4, NULL, '89bbb987-7380-414f-8c16-e353d3e176c6', 'Lakshmi Rao', '9000000017', 'request', 'newStreetLight', 'The lane behind the park needs this.', '{}', 17.7431, 83.3381, 'MVP Colony, Ward 18', '530017', 'mvp-colony', 'MVP Colony', 'MVP Colony', 18, 'Registered', NULL, 0, NULL, NULL, NULL, '2099-01-13 04:03:30+00', '2099-01-13 04:03:30+00', 'pending', NULL, 1, NULL, NULL, NULL);

INSERT INTO public.photos (id, uid, complaint_uuid, uploaded_at) VALUES
	('d18c5821-2555-461d-a880-d855c4b0ad9f', '89bbb987-7380-414f-8c16-e353d3e176c6', '3bff086f-6b55-4960-be5d-18bde6f0255d', '2099-01-13 04:01:30+00'),
	('21d1c308-7fea-40a0-9bce-4e14fa061f67', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', '3bff086f-6b55-4960-be5d-18bde6f0255d', '2099-01-13 04:02:10+00');

INSERT INTO public.complaint_events (complaint_uuid, sequence_no, request_id, at, by_uid, from_status, to_status, assigned_to, remark, resolution_code, photo_id) OVERRIDING SYSTEM VALUE VALUES
	('7dea70ef-6757-47e3-bb55-7060bfdec2f4', 1, NULL, '2099-01-05 04:00:50+00', 'fea82b45-ba75-4625-aecf-1ee345b373ea', NULL, 'Registered', NULL, '', NULL, NULL),
	('7dea70ef-6757-47e3-bb55-7060bfdec2f4', 2, NULL, '2099-01-05 04:01:00+00', '03d46192-09dc-46d6-b891-f5ea74788574', 'Registered', 'Assigned', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', '', NULL, NULL),
	('7dea70ef-6757-47e3-bb55-7060bfdec2f4', 3, NULL, '2099-01-05 04:01:10+00', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', 'Assigned', 'InProgress', NULL, '', NULL, NULL),
	('7dea70ef-6757-47e3-bb55-7060bfdec2f4', 4, '90fd931c-1553-4f9e-926c-4d87f49cf805', '2099-01-05 04:01:10+00', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', 'InProgress', 'Resolved', NULL, 'Bin emptied.', 'fixed', NULL),
	('acfbedbb-77b8-4975-88c3-df6090698af7', 5, NULL, '2099-01-05 04:01:30+00', '89bbb987-7380-414f-8c16-e353d3e176c6', NULL, 'Registered', NULL, '', NULL, NULL),
	('acfbedbb-77b8-4975-88c3-df6090698af7', 6, NULL, '2099-01-05 04:01:30+00', NULL, 'Registered', 'Assigned', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', '', NULL, NULL),
	('3bff086f-6b55-4960-be5d-18bde6f0255d', 7, NULL, '2099-01-13 04:01:40+00', '89bbb987-7380-414f-8c16-e353d3e176c6', NULL, 'Registered', NULL, '', NULL, NULL),
	('3bff086f-6b55-4960-be5d-18bde6f0255d', 8, NULL, '2099-01-13 04:01:50+00', '03d46192-09dc-46d6-b891-f5ea74788574', 'Registered', 'Assigned', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', '', NULL, NULL),
	('3bff086f-6b55-4960-be5d-18bde6f0255d', 9, NULL, '2099-01-13 04:02:00+00', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', 'Assigned', 'InProgress', NULL, '', NULL, NULL),
	('3bff086f-6b55-4960-be5d-18bde6f0255d', 10, '93bd2ee3-6c5f-4f8a-8cbb-037f1a84068c', '2099-01-13 04:02:00+00', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', 'InProgress', 'Resolved', NULL, 'Bin emptied.', 'fixed', NULL),
	('3bff086f-6b55-4960-be5d-18bde6f0255d', 11, '066efce2-020e-467f-94b4-09a36cbee19b', '2099-01-13 04:02:10+00', '89bbb987-7380-414f-8c16-e353d3e176c6', 'Resolved', 'Reopened', NULL, 'It is still there.', NULL, NULL),
	('3bff086f-6b55-4960-be5d-18bde6f0255d', 12, NULL, '2099-01-13 04:02:10+00', NULL, 'Reopened', 'Assigned', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', '', NULL, NULL),
	('3bff086f-6b55-4960-be5d-18bde6f0255d', 13, NULL, '2099-01-13 04:02:20+00', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', 'Assigned', 'InProgress', NULL, '', NULL, NULL),
	('3bff086f-6b55-4960-be5d-18bde6f0255d', 14, '38cc3038-db38-49d9-aaa4-248195805f23', '2099-01-13 04:02:20+00', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', 'InProgress', 'Resolved', NULL, 'Cleared.', 'fixed', '21d1c308-7fea-40a0-9bce-4e14fa061f67'),
	('7dea70ef-6757-47e3-bb55-7060bfdec2f4', 15, NULL, '2099-01-13 04:03:10+00', NULL, 'Resolved', 'Closed', NULL, '', NULL, NULL),
	('1388fdc8-d751-405e-8cd8-4f30084859d6', 16, NULL, '2099-01-13 04:03:30+00', '89bbb987-7380-414f-8c16-e353d3e176c6', NULL, 'Registered', NULL, '', NULL, NULL);

INSERT INTO public.contacts (id, sort_order, department, designation, phone, email) VALUES
	('1ba62972-70e8-4928-984b-4f33d521ca9f', 1, 'Revenue', 'Help Desk', '0891 256 1234', 'revenue@example.org');

INSERT INTO public.dashboard_metrics (key, series, updated_at) VALUES
	('revenue', '[{"label": "2098-12", "value": 482000000}]', '2099-01-13 04:03:10+00'),
	('streetLighting', '[{"label": "working", "value": 108130}, {"label": "faulty", "value": 4270}]', '2099-01-13 04:03:10+00'),
	('grievances', '[{"label": "fixedOnTime", "value": 2}, {"label": "fixedLate", "value": 0}, {"label": "open", "value": 0}, {"label": "overdue", "value": 1}, {"label": "notFixed", "value": 0}]', '2099-01-13 04:03:10+00'),
	('toiletFeedback', '[{"label": "5", "value": 0}, {"label": "4", "value": 1}, {"label": "3", "value": 0}, {"label": "2", "value": 0}, {"label": "1", "value": 0}]', '2099-01-13 04:03:10+00'),
	('environment', '[{"label": "2099-01-13", "value": 86}]', '2099-01-13 04:03:10+00'),
	('wifi', '[{"label": "mvp-colony", "value": 1}]', '2099-01-13 04:03:10+00');

INSERT INTO public.health_updates (id, sequence_no, uid, age, symptoms, other_symptom, quarantine_start, updated_at, is_latest) OVERRIDING SYSTEM VALUE VALUES
	('f06d8f81-d81d-463d-8296-f75c85855cd4', 1, '89bbb987-7380-414f-8c16-e353d3e176c6', 42, '{fever}', NULL, '2099-01-02', '2099-01-13 04:03:00+00', false),
	('ef841d4f-9e4c-4063-bf57-30a196bfb161', 2, '89bbb987-7380-414f-8c16-e353d3e176c6', 42, '{fever,breathlessness}', NULL, '2099-01-02', '2099-01-13 04:03:00+00', true);

INSERT INTO public.password_resets (uid, requested_at, code_hash, expires_at, attempt_count) VALUES
	('89bbb987-7380-414f-8c16-e353d3e176c6', '2099-01-13 04:03:50+00', NULL, NULL, 0);

INSERT INTO public.pois (id, kind, name, lat, lng, details, active) VALUES
	('2ce5ed68-c78c-4f80-885e-8f01b5afad15', 'wifi', 'Sector 4 park', 17.7435, 83.3388, 'All day', true),
	('970dec7f-6d4e-4f38-a506-64a302f4aa93', 'toilet', 'Rythu Bazaar', 17.7435, 83.3388, 'All day', true);

INSERT INTO public.rate_limits (key_hash, request_count, expires_at) VALUES
	('\x6c7075310a8ba48d9d4f51be56d678408364277c0f911dc33c40e5946761408e', 1, '2099-01-13 05:01:30+00'),
	('\xd8939a68e727a19d53d7075e9b8bc920100d7864bf162a6f1ee0c529d896c40e', 1, '2099-01-13 05:02:10+00'),
	('\x9b120c1445b6b1eb9157c405d962d738f1c80164575cf4378b0c40f9267f7641', 1, '2099-01-13 05:03:00+00'),
	('\x06d17189a56da9f0d2dd70a1dbd536c389514006b0a120d83760e7714625b017', 1, '2099-01-13 04:18:10+00'),
	('\x5ec2f9f7e4db818c803f5c06a30d71e7a9f1a5b1620deccb091d01c32a23e1e7', 2, '2099-01-13 05:01:40+00'),
	('\xaaa1467e00f1d43c9e07a600830c6f357bc4275b79604de03df57b1306b74865', 2, '2099-01-13 04:07:30+00'),
	('\x47bcfed0781b74db4dded5ba9e56c3501b1530eaf38b3f3479e3a8e1f7a56fe2', 1, '2099-01-13 04:04:50+00'),
	('\xa809bd7416b8760b7dbf8dcafe9f840d65126b02c9b5738068c5c4f58e69eafb', 1, '2099-01-13 04:18:50+00'),
	('\x98f911fbcf16e1475032aaadfcb122430f57a66b98b632018fab4ff926c3e56a', 1, '2099-01-14 04:03:50+00');

INSERT INTO public.sensor_readings (sensor_id, read_at, name, lat, lng, aqi, pm25, pm10, no2, so2, co, o3) VALUES
	('ENV-01', '2099-01-13 04:03:10+00', 'MVP Circle', 17.7435, 83.3388, 86, 41, 86, 28, 11, 0.7, NULL);

INSERT INTO public.sensor_summaries (sensor_id, read_at, hourly_aqi) VALUES
	('ENV-01', '2099-01-13 04:03:10+00', '{NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,86}');

INSERT INTO public.sessions (token_hash, uid, created_at, expires_at) VALUES
	('\xf56908f14a6ef50511ea274c98612de1169390103dc6c9fe231d572ecf3be6d5', '03d46192-09dc-46d6-b891-f5ea74788574', '2099-01-13 04:03:20+00', '2099-01-13 16:03:20+00'),
	('\x6e5f6170d4e1f2560ecb8d0db7aebe03576a7504b7e305ba338f9b635ad02f67', '89bbb987-7380-414f-8c16-e353d3e176c6', '2099-01-05 04:00:10+00', NULL),
	('\x9da18777c6de12a773be6c64c1285ed0eed7d1b47f15e7445e8a7740e98d0a9f', '79e3b7ba-817b-4837-9f7e-dd8e7d85b619', '2099-01-05 04:00:30+00', NULL),
	('\xd71f0bd623e5e0b40eb4b4355091d057d5e40644e1e6cda16b33213f8ae7541f', '2c3e7aca-1b19-4158-afdc-9554f8508d8c', '2099-01-05 04:00:40+00', NULL),
	('\x8c6976e5b5410415bde908bd4dee15dfb167a9c873fc4bb8a81f6f2ab448a918', '03d46192-09dc-46d6-b891-f5ea74788574', '2099-01-05 04:00:40+00', NULL);

INSERT INTO public.sos_alerts (id, sequence_no, alert_id, uid, name, mobile, type, status, lat, lng, accuracy_m, located_at, address, raised_at, created_at, false_alarm_reported_at, acknowledged_at, acknowledged_by, closed_at, closed_by, outcome, remark, revision, forward_state, forward_lease_expires_at, forward_failure_count, forward_refusal_status) OVERRIDING SYSTEM VALUE VALUES
	('135b9b87-8999-4af6-a7c3-4087e9c200af', 1, 'SOS-88121', '89bbb987-7380-414f-8c16-e353d3e176c6', 'Lakshmi Rao', '9000000017', 'dogBite', 'Closed', 17.7431, 83.3381, 8, '2099-01-13 04:02:30+00', 'MVP Colony, Ward 18', '2099-01-13 04:02:30+00', '2099-01-13 04:02:30+00', NULL, '2099-01-13 04:02:40+00', '03d46192-09dc-46d6-b891-f5ea74788574', '2099-01-13 04:02:50+00', '03d46192-09dc-46d6-b891-f5ea74788574', 'helpProvided', 'Team sent.', 0, 'delivered', NULL, 0, NULL),
	('950b1052-5843-438e-b34c-e53384a2accc', 2, NULL, '89bbb987-7380-414f-8c16-e353d3e176c6', 'Lakshmi Rao', '9000000017', 'medical', 'Sent', NULL, NULL, NULL, NULL, NULL, '2099-01-13 04:03:40+00', '2099-01-13 04:03:40+00', NULL, NULL, NULL, NULL, NULL, NULL, '', 0, 'pending', NULL, 1, NULL);

INSERT INTO public.toilet_feedback (id, sequence_no, toilet_id, uid, rating, comment, at) OVERRIDING SYSTEM VALUE VALUES
	('8fe427c9-9370-4f05-a9e6-273dce0ec7ea', 1, '970dec7f-6d4e-4f38-a506-64a302f4aa93', '89bbb987-7380-414f-8c16-e353d3e176c6', 4, 'One tap leaks.', '2099-01-13 04:03:10+00');

SELECT pg_catalog.setval('public.audit_events_sequence_no_seq', 1, true);
SELECT pg_catalog.setval('public.complaint_events_sequence_no_seq', 16, true);
SELECT pg_catalog.setval('public.complaints_sequence_no_seq', 4, true);
SELECT pg_catalog.setval('public.contacts_sort_order_seq', 1, true);
SELECT pg_catalog.setval('public.health_updates_sequence_no_seq', 2, true);
SELECT pg_catalog.setval('public.sos_alerts_sequence_no_seq', 2, true);
SELECT pg_catalog.setval('public.tax_accounts_sequence_no_seq', 1, true);
SELECT pg_catalog.setval('public.toilet_feedback_sequence_no_seq', 1, true);

SELECT graphile_worker.add_job('forwardComplaint', '{"id":"1388fdc8-d751-405e-8cd8-4f30084859d6"}', run_at => '2099-01-13T04:03:32.000Z', job_key => 'forwardComplaint:1388fdc8-d751-405e-8cd8-4f30084859d6', priority => 1);
SELECT graphile_worker.add_job('forwardSosAlert', '{"id":"950b1052-5843-438e-b34c-e53384a2accc"}', run_at => '2099-01-13T04:03:41.000Z', job_key => 'forwardSosAlert:950b1052-5843-438e-b34c-e53384a2accc', priority => 1);
SELECT graphile_worker.add_job('sendResetCode', '{"id":"89bbb987-7380-414f-8c16-e353d3e176c6"}', run_at => '2099-01-13T04:03:50.000Z', job_key => 'sendResetCode:89bbb987-7380-414f-8c16-e353d3e176c6', priority => 1);
