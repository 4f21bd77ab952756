import {
  ENROLMENT_LIFETIME_HOURS,
  newStaffMemberSchema,
} from '@orilla/contract/staff/members';
import { systemClock } from './clock';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { createLogger } from './logger';
import { parseProductionSettings } from './productionSettings';
import { enrolAdmin } from './staff/enrolAdmin';

async function createAdmin([email, ...nameParts]: string[]): Promise<void> {
  const { data: admin } = newStaffMemberSchema.safeParse({
    email,
    fullName: nameParts.join(' '),
    role: 'admin',
  });
  if (!admin) {
    throw new Error('Usage: npm run create-admin -- EMAIL FULL_NAME');
  }
  const settings = parseProductionSettings(process.env);
  const connection = connectDatabase(
    { connectionString: settings.DATABASE_URL },
    createLogger(settings.LOG_LEVEL),
  );
  try {
    await migrateDatabase(connection);
    const { enrolmentPath } = await connection.database
      .transaction()
      .execute(database =>
        enrolAdmin({ database, settings, clock: systemClock }, admin),
      );
    console.log(
      `${admin.email} is an admin. Open this link within ${ENROLMENT_LIFETIME_HOURS} hours:`,
    );
    console.log(new URL(enrolmentPath, settings.PUBLIC_URL).href);
  } finally {
    await connection.pool.end();
  }
}

createAdmin(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
