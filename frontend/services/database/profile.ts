import type { Profile } from '../../domain/models';
import type { Sql } from './database';

/** Null until onboarding has finished on this phone or another. */
export async function getProfile(sql: Sql): Promise<Profile | null> {
  const row = await sql.getFirst<{ profile_json: string }>('SELECT profile_json FROM profile');
  return row && (JSON.parse(row.profile_json) as Profile);
}

export async function saveProfile(sql: Sql, profile: Profile): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO profile (id, profile_json) VALUES (1, ?)', [
    JSON.stringify(profile),
  ]);
}
