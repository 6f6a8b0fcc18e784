export const settingsTables = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    businessName TEXT NOT NULL CHECK (length(businessName) BETWEEN 1 AND 60),
    taxRate INTEGER NOT NULL CHECK (taxRate BETWEEN 0 AND 20000),
    receiptFooter TEXT NOT NULL CHECK (length(receiptFooter) <= 2000),
    lastUnlockAt INTEGER,
    lastBackupAt INTEGER,
    customerMode INTEGER NOT NULL DEFAULT 0 CHECK (customerMode IN (0, 1))
  ) STRICT;

  CREATE TABLE drafts (
    name TEXT PRIMARY KEY,
    content TEXT NOT NULL CHECK (json_valid(content))
  ) STRICT;
`
