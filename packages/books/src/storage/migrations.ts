/** Refuses update and delete, and also INSERT OR REPLACE, which would slip past both. */
function immutable(table: string, sameKey: string): string {
  const refuse = `begin select raise(abort, '${table} cannot be changed'); end;`;
  return `
    create trigger ${table}_no_update before update on ${table} ${refuse}
    create trigger ${table}_no_delete before delete on ${table} ${refuse}
    create trigger ${table}_no_replace before insert on ${table}
      when exists (select 1 from ${table} where position = new.position)
        or exists (select 1 from ${table} where ${sameKey}) ${refuse}`;
}

/** Step n takes a database from version n to n + 1. A released step never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  create table records (
    position integer primary key, company text not null, hash text not null, device text not null,
    sequence integer not null, stamp integer not null, type text not null, text text not null
  ) strict;
  create unique index records_by_hash on records (hash);
  create index records_by_device on records (company, device, sequence, hash);
  create index records_by_stamp on records (company, stamp, hash);
  ${immutable('records', 'hash = new.hash')}

  create table entries (
    position integer primary key, company text not null, id text not null, year text not null, act text not null,
    first_position integer not null, size integer not null, registered_at text not null, registered_by text not null
  ) strict;
  create unique index entries_by_id on entries (company, id);
  ${immutable('entries', 'company = new.company and id = new.id')}

  create table verifications (
    position integer primary key, id text not null, entry integer not null, posting text not null
  ) strict;
  create unique index verifications_by_id on verifications (id, entry);
  ${immutable('verifications', 'id = new.id and entry = new.entry')}

  create table decisions (
    position integer primary key, entry integer not null, record text not null, stamp integer not null,
    device text not null, first_number integer, refusal text
  ) strict;
  create unique index decisions_by_entry on decisions (entry, record);
  ${immutable('decisions', 'entry = new.entry and record = new.record')}

  create table placements (
    entry integer primary key, company text not null, state text not null, kind text not null, quota_month text,
    stamp integer not null, record text not null, series text, first_number integer, other_numbers text
  ) strict;
  create index placements_by_state on placements (company, state, kind, quota_month);
  create trigger placements_keep_numbers before update on placements
    when old.state = 'numbered' and not (new.state = 'numbered' and new.entry = old.entry and exists (
      select 1 from decisions where entry = old.entry and device = new.series and first_number = new.first_number))
    begin select raise(abort, 'a final number cannot be changed'); end;
  create trigger placements_keep_entries before delete on placements
    begin select raise(abort, 'a final number cannot be changed'); end;

  create table listing (
    position integer primary key, company text not null, year text not null, date text not null,
    stamp integer not null, tie integer not null, tags text not null, words text not null
  ) strict;
  create index listing_by_year on listing (company, year, stamp, tie);
  create index listing_by_date on listing (company, date);
  create trigger listing_keeps_numbered before delete on listing
    when (select state from placements join verifications using (entry) where position = old.position) = 'numbered'
    begin select raise(abort, 'verifications cannot be changed'); end;

  create table series (
    company text not null, year text not null, device text not null, highest integer not null,
    given integer not null, count integer not null, primary key (company, year, device)
  ) strict, without rowid;

  create table totals (
    company text not null, date text not null, account integer not null, vat_box text not null, kind text not null,
    amount integer not null, vat_base integer not null, rows integer not null,
    primary key (company, date, account, vat_box, kind)
  ) strict, without rowid;

  create table days (
    company text not null, date text not null, count integer not null, checksum integer not null,
    vat_count integer not null, vat_checksum integer not null, primary key (company, date)
  ) strict, without rowid;

  create table claims (
    company text not null, source text not null, holder text not null, standing integer not null,
    primary key (company, source, holder)
  ) strict, without rowid;
  create index claims_by_holder on claims (company, holder);

  create table contested (
    company text not null, source text not null, primary key (company, source)
  ) strict, without rowid;

  create table items (
    company text not null, collection text not null, key text not null, booked integer not null,
    status text, written text not null, value text not null
  ) strict;
  create unique index items_by_key on items (collection, company, key);
  create index items_by_state on items (collection, company, booked, status);

  create table originals (
    company text not null, hash text not null, size integer not null, primary key (company, hash)
  ) strict, without rowid;

  create table folder_files (
    company text not null, name text not null, size integer not null, modified integer, state text not null,
    highest integer not null, positions text not null, primary key (company, name)
  ) strict;

  create table local (
    company text not null, key text not null, value text not null, primary key (company, key)
  ) strict;
  `,
];
