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
    position integer primary key, company text not null, id text not null, stamp integer not null,
    record text not null, year text not null, series text not null, kind text not null, act text not null,
    quota_month text, registered_at text not null, registered_by text not null
  ) strict;
  create unique index entries_by_id on entries (company, id);
  create index entries_by_kind on entries (company, kind, stamp);
  create index entries_by_quota on entries (company, quota_month);
  ${immutable('entries', 'company = new.company and id = new.id')}

  create table verifications (
    position integer primary key, company text not null, id text not null, entry integer not null,
    number integer not null, posting text not null
  ) strict;
  create unique index verifications_by_id on verifications (id, company);
  ${immutable('verifications', 'id = new.id and company = new.company')}

  create table listing (
    position integer primary key, company text not null, year text not null, date text not null,
    tags text not null, words text not null
  ) strict;
  create index listing_by_year on listing (company, year);
  create index listing_by_date on listing (company, date);

  create table series (
    company text not null, year text not null, device text not null, highest integer not null,
    count integer not null, primary key (company, year, device)
  ) strict, without rowid;

  create table totals (
    company text not null, date text not null, account integer not null, vat_box text not null, kind text not null,
    amount integer not null, vat_base integer not null, primary key (company, date, account, vat_box, kind)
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

  create table items (
    company text not null, collection text not null, key text not null, booked integer not null,
    status text, written text not null, value text not null
  ) strict;
  create unique index items_by_key on items (collection, company, key);
  create index items_by_state on items (collection, company, booked, status);

  create table local (
    company text not null, key text not null, value text not null, primary key (company, key)
  ) strict;
  `,
];
