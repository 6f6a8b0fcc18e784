export const backOfficeTables = `
  CREATE TABLE purchases (
    id TEXT PRIMARY KEY,
    vendor TEXT NOT NULL CHECK (length(vendor) BETWEEN 1 AND 60),
    purchasedOn TEXT NOT NULL CHECK (purchasedOn IS date(purchasedOn)),
    totalCents INTEGER NOT NULL CHECK (totalCents BETWEEN 0 AND 99999999),
    category TEXT NOT NULL
      CHECK (category IN ('ingredients', 'packaging', 'other')),
    photoName TEXT,
    ocrText TEXT
  ) STRICT;
  CREATE INDEX purchasesByDay ON purchases (purchasedOn);

  CREATE TABLE purchaseLines (
    purchaseId TEXT NOT NULL REFERENCES purchases ON DELETE CASCADE,
    position INTEGER NOT NULL,
    description TEXT NOT NULL,
    amountCents INTEGER NOT NULL,
    PRIMARY KEY (purchaseId, position)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE wasteEntries (
    id TEXT PRIMARY KEY,
    day TEXT NOT NULL CHECK (day IS date(day)),
    itemId TEXT NOT NULL REFERENCES items,
    name TEXT NOT NULL,
    qty INTEGER NOT NULL CHECK (qty BETWEEN 1 AND 999),
    costCents INTEGER NOT NULL CHECK (costCents >= 0),
    stockTaken INTEGER NOT NULL CHECK (stockTaken IN (0, qty))
  ) STRICT;
  CREATE INDEX wasteEntriesByDay ON wasteEntries (day);

  CREATE TABLE dayNotes (
    day TEXT PRIMARY KEY CHECK (day IS date(day)),
    prepNotes TEXT NOT NULL CHECK (length(prepNotes) <= 2000)
  ) STRICT;

  CREATE TABLE dailySummaries (
    day TEXT PRIMARY KEY CHECK (day IS date(day)),
    revenueCents INTEGER NOT NULL,
    saleCount INTEGER NOT NULL,
    itemsSold INTEGER NOT NULL,
    wasteCostCents INTEGER NOT NULL,
    cashExpectedCents INTEGER NOT NULL,
    prepNotes TEXT NOT NULL,
    closedAt INTEGER NOT NULL
  ) STRICT;
`
