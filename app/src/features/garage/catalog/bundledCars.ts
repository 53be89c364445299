// Made by scripts/makeCarCatalog.ts, mostly from NHTSA's vehicle database.
export { default as cars } from './cars.json';
