import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table profiles (
      user_id uuid primary key references users on delete cascade,
      name text not null,
      phone text not null,
      home_address text not null,
      work_address text not null,
      mobility_needs text
    );

    -- user_id, pickup and dropoff become null when the account is deleted.
    create table bookings (
      id uuid primary key,
      user_id uuid references users,
      date date not null,
      outbound_time text not null,
      return_time text check (return_time > outbound_time),
      pickup jsonb,
      dropoff jsonb,
      passengers integer not null check (passengers between 1 and 4),
      status text not null
        check (status in ('requested', 'confirmed', 'declined', 'cancelled', 'completed')),
      version integer not null default 1,
      created_at timestamptz not null
    );
    create index on bookings (user_id, date);
    create index on bookings (date, status);

    create table booking_status_changes (
      id integer generated always as identity primary key,
      booking_id uuid not null references bookings on delete cascade,
      status text not null,
      note text,
      officer_email text,
      changed_at timestamptz not null
    );
    create index on booking_status_changes (booking_id);
  `.execute(database);
}
