import {config} from 'dotenv';

config({quiet: true});

export const devDatabaseUrl =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/turnout_dev';

/** Where a dev command listens. */
export const devAddress = {
  host: process.env.HOST || '127.0.0.1',
  port: Number(process.env.PORT || 3000),
};

export const devUrl =
  process.env.PUBLIC_URL || `http://localhost:${devAddress.port}`;
