-- The PostgreSQL role that `npm run dev` and the tests sign in with. Safe to run again.
DO $$ BEGIN
  CREATE ROLE scenonaut LOGIN CREATEDB PASSWORD 'scenonaut';
EXCEPTION WHEN duplicate_object THEN NULL;
END $$;
