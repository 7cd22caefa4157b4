CREATE TABLE alerts (
    userId TEXT NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    scanId TEXT,
    articleUrl TEXT,
    receivedAt INTEGER NOT NULL,
    read INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (userId, id)
  );
INSERT INTO "alerts" VALUES('f7a0a8f2-0492-466a-8eaf-033d541a494a','7a081e8c-b243-48f5-9a35-c757640b6856','suspicious_link','Risky link found','It looks like a scam, so do not open it. Tap here to see why.','7a081e8c-b243-48f5-9a35-c757640b6856',NULL,1799236692917,0);
INSERT INTO "alerts" VALUES('f7a0a8f2-0492-466a-8eaf-033d541a494a','update-1','security_update','Parcel fee scams','India Post asks for no fee by text.',NULL,'https://news.example/parcels',1799236693141,1);
CREATE TABLE bookmarks (
    userId TEXT NOT NULL,
    name TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (userId, name)
  );
INSERT INTO "bookmarks" VALUES('f7a0a8f2-0492-466a-8eaf-033d541a494a','feed','1799236693036.44c9a333-0cb6-48fd-84af-da14be2be91f');
CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    userId TEXT NOT NULL,
    type TEXT NOT NULL,
    source TEXT NOT NULL,
    rawInput TEXT NOT NULL,
    normalizedTarget TEXT NOT NULL,
    fragment TEXT NOT NULL DEFAULT '',
    finalUrl TEXT,
    domain TEXT,
    status TEXT NOT NULL,
    obstacle TEXT,
    verdict TEXT,
    phishingScore INTEGER,
    reason TEXT,
    reasonKey TEXT,
    reasonValues TEXT,
    signals TEXT,
    modelVersion TEXT,
    createdAt INTEGER NOT NULL,
    completedAt INTEGER,
    syncedAt INTEGER,
    -- Whether the server's feed has listed this scan, up to the feed's bookmark.
    wasInFeed INTEGER NOT NULL DEFAULT 0
  );
INSERT INTO "scans" VALUES('12bd94b7-63c2-46b0-bb20-abbf5e337cc1','f7a0a8f2-0492-466a-8eaf-033d541a494a','url','qr','https://other-phone.example/menu','https://other-phone.example/menu','','https://other-phone.example/menu','other-phone.example','complete',NULL,'unknown',40,'We cannot tell whether other-phone.example is honest. If you did not expect this link, leave it. Do not enter passwords, OTPs or card details there. Only the address was checked, not the page.','unclear','{"site":"other-phone.example","checked":"address"}','[]','2-2225dcd5',1799236692781,1799236692783,1799236692809,1);
INSERT INTO "scans" VALUES('887f43d5-a6ad-4874-9197-dc17b2f670fb','f7a0a8f2-0492-466a-8eaf-033d541a494a','url','manual','https://www.wikipedia.org/wiki/Madurai#History','https://www.wikipedia.org/wiki/Madurai','#History','https://www.wikipedia.org/wiki/Madurai','wikipedia.org','complete',NULL,'safe',8,'www.wikipedia.org is a widely used website. You can open it, but never share your OTP or PIN. Only the address was checked, not the page.','well-known-site','{"site":"www.wikipedia.org","checked":"address"}','["well-known-site"]','2-2225dcd5',1799236692810,1799236692820,1799236692820,1);
INSERT INTO "scans" VALUES('7a081e8c-b243-48f5-9a35-c757640b6856','f7a0a8f2-0492-466a-8eaf-033d541a494a','url','share','https://hdfcbank-kyc-update.example/login','https://hdfcbank-kyc-update.example/login','','https://hdfcbank-kyc-update.example/login','hdfcbank-kyc-update.example','complete',NULL,'risky',100,'This link uses the name of HDFC Bank but goes to hdfcbank-kyc-update.example. Their real address is hdfc.bank.in. Do not open it or enter any details. Only the address was checked, not the page.','borrowed-name','{"site":"hdfcbank-kyc-update.example","brand":"HDFC Bank","realAddress":"hdfc.bank.in","checked":"address"}','["borrowed-brand-name","lure-words","credential-path"]','2-2225dcd5',1799236692863,1799236692874,1799236692874,1);
INSERT INTO "scans" VALUES('0bc8ff64-deb5-4f3b-8f12-f5f12dbed421','f7a0a8f2-0492-466a-8eaf-033d541a494a','email','manual','paytm.care@gmail.com','paytm.care@gmail.com','',NULL,'gmail.com','complete',NULL,'risky',87,'This address uses the name of Paytm, but anyone can make an address at gmail.com. Their real website is paytm.com. Do not reply, pay or open its links. Only the address was checked, and a sender’s address can be forged.','brand-on-free-mail','{"site":"gmail.com","brand":"Paytm","realAddress":"paytm.com","checked":"sender"}','["brand-on-free-mail","free-mail"]','2-2225dcd5',1799236692920,1799236692931,1799236692931,1);
INSERT INTO "scans" VALUES('574be37e-f730-4684-bdff-523a7561fcfe','f7a0a8f2-0492-466a-8eaf-033d541a494a','url','qr','https://उदाहरण.example/भुगतान','https://xn--p1b6ci4b4b3a.example/%E0%A4%AD%E0%A5%81%E0%A4%97%E0%A4%A4%E0%A4%BE%E0%A4%A8','','https://xn--p1b6ci4b4b3a.example/%E0%A4%AD%E0%A5%81%E0%A4%97%E0%A4%A4%E0%A4%BE%E0%A4%A8','xn--p1b6ci4b4b3a.example','complete',NULL,'safe',20,'We found no sign of a scam in this link to उदाहरण.example. You can open it, but never share your OTP or PIN. Only the address was checked, not the page.','nothing-suspicious','{"site":"उदाहरण.example","checked":"address"}','[]','2-2225dcd5',1799236692976,1799236692988,1799236692988,1);
INSERT INTO "scans" VALUES('54bd964a-e0ee-4cb1-bb18-4ae0ef3ef475','f7a0a8f2-0492-466a-8eaf-033d541a494a','url','manual','https://failed.example/','https://failed.example/','',NULL,NULL,'failed','server',NULL,NULL,NULL,NULL,NULL,NULL,NULL,1799236693089,NULL,NULL,0);
INSERT INTO "scans" VALUES('30d235a3-2741-4496-b14b-5cd495708c77','f7a0a8f2-0492-466a-8eaf-033d541a494a','url','browser','https://waiting.example/offer','https://waiting.example/offer','',NULL,NULL,'pending','offline',NULL,NULL,NULL,NULL,NULL,NULL,NULL,1799236693142,NULL,NULL,0);
CREATE TABLE unsentClears (
    userId TEXT NOT NULL,
    cursor TEXT NOT NULL,
    PRIMARY KEY (userId, cursor)
  );
INSERT INTO "unsentClears" VALUES('f7a0a8f2-0492-466a-8eaf-033d541a494a','1799236692737.491b742d-7fcc-477f-bdd5-eb4e8da2f4e5');
CREATE TABLE unsentDeletions (
    scanId TEXT PRIMARY KEY,
    userId TEXT NOT NULL
  );
INSERT INTO "unsentDeletions" VALUES('44c9a333-0cb6-48fd-84af-da14be2be91f','f7a0a8f2-0492-466a-8eaf-033d541a494a');
CREATE TABLE verdictCache (
    userId TEXT NOT NULL,
    normalizedTarget TEXT NOT NULL,
    finalUrl TEXT,
    verdict TEXT NOT NULL,
    phishingScore INTEGER NOT NULL,
    reason TEXT NOT NULL,
    reasonKey TEXT,
    reasonValues TEXT,
    signals TEXT NOT NULL,
    expiresAt INTEGER NOT NULL,
    PRIMARY KEY (userId, normalizedTarget)
  );
INSERT INTO "verdictCache" VALUES('f7a0a8f2-0492-466a-8eaf-033d541a494a','https://www.wikipedia.org/wiki/Madurai','https://www.wikipedia.org/wiki/Madurai','safe',8,'www.wikipedia.org is a widely used website. You can open it, but never share your OTP or PIN. Only the address was checked, not the page.','well-known-site','{"site":"www.wikipedia.org","checked":"address"}','["well-known-site"]',1799323092820);
INSERT INTO "verdictCache" VALUES('f7a0a8f2-0492-466a-8eaf-033d541a494a','https://hdfcbank-kyc-update.example/login','https://hdfcbank-kyc-update.example/login','risky',100,'This link uses the name of HDFC Bank but goes to hdfcbank-kyc-update.example. Their real address is hdfc.bank.in. Do not open it or enter any details. Only the address was checked, not the page.','borrowed-name','{"site":"hdfcbank-kyc-update.example","brand":"HDFC Bank","realAddress":"hdfc.bank.in","checked":"address"}','["borrowed-brand-name","lure-words","credential-path"]',1799323092875);
INSERT INTO "verdictCache" VALUES('f7a0a8f2-0492-466a-8eaf-033d541a494a','paytm.care@gmail.com',NULL,'risky',87,'This address uses the name of Paytm, but anyone can make an address at gmail.com. Their real website is paytm.com. Do not reply, pay or open its links. Only the address was checked, and a sender’s address can be forged.','brand-on-free-mail','{"site":"gmail.com","brand":"Paytm","realAddress":"paytm.com","checked":"sender"}','["brand-on-free-mail","free-mail"]',1799323092931);
INSERT INTO "verdictCache" VALUES('f7a0a8f2-0492-466a-8eaf-033d541a494a','https://xn--p1b6ci4b4b3a.example/%E0%A4%AD%E0%A5%81%E0%A4%97%E0%A4%A4%E0%A4%BE%E0%A4%A8','https://xn--p1b6ci4b4b3a.example/%E0%A4%AD%E0%A5%81%E0%A4%97%E0%A4%A4%E0%A4%BE%E0%A4%A8','safe',20,'We found no sign of a scam in this link to उदाहरण.example. You can open it, but never share your OTP or PIN. Only the address was checked, not the page.','nothing-suspicious','{"site":"उदाहरण.example","checked":"address"}','[]',1799323092988);
CREATE INDEX scansByTime
    ON scans (userId, createdAt, id, verdict, status, type, source, domain, normalizedTarget);
CREATE INDEX scansByVerdict ON scans (userId, verdict, createdAt, type, source, domain);
CREATE INDEX pendingScans ON scans (userId, status, createdAt, id) WHERE status = 'pending';
CREATE TRIGGER keepDeletedScanOut BEFORE INSERT ON scans
    WHEN EXISTS (SELECT 1 FROM unsentDeletions WHERE scanId = NEW.id)
  BEGIN
    SELECT RAISE(IGNORE);
  END;
CREATE TRIGGER cacheOnlyLivingScans BEFORE INSERT ON verdictCache
    WHEN (
      SELECT id FROM scans WHERE userId = NEW.userId AND normalizedTarget = NEW.normalizedTarget
      ORDER BY createdAt DESC LIMIT 1
    ) IS NULL
  BEGIN
    SELECT RAISE(IGNORE);
  END;
CREATE TRIGGER deleteScanOnceQueued AFTER INSERT ON unsentDeletions BEGIN
    DELETE FROM scans WHERE id = NEW.scanId AND userId = NEW.userId;
  END;
CREATE TRIGGER deleteWithScan AFTER DELETE ON scans BEGIN
    DELETE FROM verdictCache
      WHERE userId = OLD.userId AND normalizedTarget = OLD.normalizedTarget;
    DELETE FROM alerts WHERE userId = OLD.userId AND id = OLD.id;
  END;
PRAGMA user_version = 1;
