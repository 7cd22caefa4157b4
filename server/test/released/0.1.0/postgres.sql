CREATE TABLE public.announcements (
    "position" integer NOT NULL,
    id text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    article_url text,
    language text,
    published_at bigint NOT NULL
);
CREATE TABLE public.blocklist_entries (
    fingerprint bigint NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.rate_limits (
    key_hash text NOT NULL,
    used integer NOT NULL,
    resets_at bigint NOT NULL
);
CREATE TABLE public.scans (
    user_id text NOT NULL,
    id text NOT NULL,
    change bigint NOT NULL,
    type text,
    source text,
    target text,
    domain text,
    phishing_score integer,
    reason text,
    reason_key text,
    reason_values text,
    signals text,
    final_url text,
    model_version text,
    created_at bigint,
    completed_at bigint
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id text NOT NULL,
    created_at bigint NOT NULL
);
CREATE TABLE public.sign_ins (
    attempt_hash text NOT NULL,
    email text NOT NULL,
    language text NOT NULL,
    code_challenge text NOT NULL,
    redirect_uri text NOT NULL,
    code_hash text NOT NULL,
    tries_left integer NOT NULL,
    grant_hash text,
    expires_at bigint NOT NULL
);
CREATE TABLE public.users (
    id text NOT NULL,
    email text NOT NULL,
    display_name text,
    language text NOT NULL,
    created_at bigint NOT NULL,
    push_token text,
    notify_suspicious integer DEFAULT 1 NOT NULL,
    notify_updates integer DEFAULT 1 NOT NULL,
    auto_open_safe integer DEFAULT 1 NOT NULL,
    retention_days integer,
    last_change bigint DEFAULT 0 NOT NULL
);
INSERT INTO public.announcements VALUES (1, '5cd10bbe-770c-45ca-977e-dadae788b505', 'Parcel fee scams', 'India Post asks for no fee by text.', 'https://news.example/parcels', NULL, 1799236697760);
INSERT INTO public.blocklist_entries VALUES (1402833931561094);
INSERT INTO public.blocklist_entries VALUES (1696881176001922);
INSERT INTO public.blocklist_entries VALUES (3755464037071475);
INSERT INTO public.kysely_migration VALUES ('001-accounts', '2027-01-06T11:58:17.096Z');
INSERT INTO public.kysely_migration VALUES ('002-scans', '2027-01-06T11:58:17.103Z');
INSERT INTO public.kysely_migration VALUES ('003-announcements', '2027-01-06T11:58:17.107Z');
INSERT INTO public.kysely_migration VALUES ('010-blocklist', '2027-01-06T11:58:17.110Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.rate_limits VALUES ('_ZR68SVMKl5JOoK24RFD0p9KkDYpCMF5ifDEYGUIao4', 4, 1799236757205);
INSERT INTO public.rate_limits VALUES ('LOaJydX8hhHdkrO6MDP8cgji4gVWsnMiIHlp26NM4NY', 1, 1799236757261);
INSERT INTO public.scans VALUES ('28e907f4-c9c4-4ef4-83b6-0d6ac25e2840', 'safe', 1799236697210, 'url', 'manual', 'https://www.wikipedia.org/wiki/Madurai', 'wikipedia.org', 8, 'www.wikipedia.org is a widely used website. You can open it, but never share your OTP or PIN. Only the address was checked, not the page.', 'well-known-site', '{"site":"www.wikipedia.org","checked":"address"}', '["well-known-site"]', 'https://www.wikipedia.org/wiki/Madurai', '2-2225dcd5', 1799236697205, 1799236697210);
INSERT INTO public.scans VALUES ('28e907f4-c9c4-4ef4-83b6-0d6ac25e2840', 'risky', 1799236697227, 'url', 'share', 'https://hdfcbank-kyc-update.example/login', 'hdfcbank-kyc-update.example', 100, 'இந்த இணைப்பு HDFC Bank பெயரைப் பயன்படுத்துகிறது, ஆனால் hdfcbank-kyc-update.example தளத்துக்குச் செல்கிறது. அவர்களின் உண்மையான முகவரி hdfc.bank.in. இதைத் திறக்கவோ விவரங்களை உள்ளிடவோ வேண்டாம். முகவரி மட்டுமே சரிபார்க்கப்பட்டது, பக்கம் அல்ல.', 'borrowed-name', '{"site":"hdfcbank-kyc-update.example","brand":"HDFC Bank","realAddress":"hdfc.bank.in","checked":"address"}', '["borrowed-brand-name","lure-words","credential-path"]', 'https://hdfcbank-kyc-update.example/login', '2-2225dcd5', 1799236697224, 1799236697227);
INSERT INTO public.scans VALUES ('28e907f4-c9c4-4ef4-83b6-0d6ac25e2840', 'sender', 1799236697239, 'email', 'manual', 'paytm.care@gmail.com', 'gmail.com', 87, 'This address uses the name of Paytm, but anyone can make an address at gmail.com. Their real website is paytm.com. Do not reply, pay or open its links. Only the address was checked, and a sender’s address can be forged.', 'brand-on-free-mail', '{"site":"gmail.com","brand":"Paytm","realAddress":"paytm.com","checked":"sender"}', '["brand-on-free-mail","free-mail"]', NULL, '2-2225dcd5', 1799236697235, 1799236697238);
INSERT INTO public.scans VALUES ('28e907f4-c9c4-4ef4-83b6-0d6ac25e2840', 'deleted', 1799236697254, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.scans VALUES ('e66bcdc7-af5d-49d2-be61-740b952fc1ca', 'short', 1799236697264, 'url', 'qr', 'https://bit.ly/k3q', 'bit.ly', 50, 'This is a short link from bit.ly, and it hides where it leads. Open it only if you trust the sender, and do not enter passwords, OTPs or card details. Only the address was checked, not the page.', 'hidden-destination', '{"site":"bit.ly","checked":"address"}', '["shortened-link"]', 'https://bit.ly/k3q', '2-2225dcd5', 1799236697261, 1799236697264);
INSERT INTO public.sessions VALUES ('crKM3d0tN61qno5bIKojHtPTlq-5oMIGlSkx-aLqvYU', '28e907f4-c9c4-4ef4-83b6-0d6ac25e2840', 1799236697183);
INSERT INTO public.sessions VALUES ('NLRs-G7skCmXDlqT_SAMRIB-xgXX9_xFKEyR4FUuxtk', 'e66bcdc7-af5d-49d2-be61-740b952fc1ca', 1799236697188);
INSERT INTO public.users VALUES ('28e907f4-c9c4-4ef4-83b6-0d6ac25e2840', 'asha@example.com', 'ஆஷா', 'ta', 1799236697181, 'local-1', 1, 1, 0, NULL, 1799236697254);
INSERT INTO public.users VALUES ('e66bcdc7-af5d-49d2-be61-740b952fc1ca', 'ravi@example.com', NULL, 'en', 1799236697187, NULL, 1, 1, 1, NULL, 1799236697264);
ALTER TABLE ONLY public.announcements
    ADD CONSTRAINT announcements_pkey PRIMARY KEY ("position");
ALTER TABLE ONLY public.blocklist_entries
    ADD CONSTRAINT blocklist_entries_pkey PRIMARY KEY (fingerprint);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.scans
    ADD CONSTRAINT scans_key PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_grant_hash_key UNIQUE (grant_hash);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_pkey PRIMARY KEY (attempt_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX scans_in_feed_order ON public.scans USING btree (user_id, change, id);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.scans
    ADD CONSTRAINT scans_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
