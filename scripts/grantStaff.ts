// Makes the venue's first staff member from the typed code on their My QR screen.
import {parseArgs} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {shortCodeSchema} from '../domain/rewards/schemas';
import {grantStaffRole} from '../functions/src/accounts/staffRoles';
import {commitWrites} from '../functions/src/core/store';
import {findQrToken} from '../functions/src/rewards/findQrToken';
import {isTokenScannable} from '../functions/src/rewards/scans';

const USAGE =
  'Usage: npm run grant-staff -- --project <project id> <code from My QR>';

const grantStaffByCode = async (): Promise<void> => {
  const {values, positionals} = parseArgs({
    options: {project: {type: 'string'}},
    allowPositionals: true,
  });
  const projectId = values.project ?? process.env.GCLOUD_PROJECT;
  if (!projectId || positionals.length === 0) {
    throw new Error(USAGE);
  }
  // The app displays the code with a space, which the shell splits.
  const shortCode = shortCodeSchema.validateSync(positionals.join(''));

  const app = initializeApp({projectId});
  const db = getFirestore(app);
  const match = await findQrToken(db, {shortCode});
  if (!match || !isTokenScannable(match.token, Date.now())) {
    throw new Error(
      `Code ${shortCode} is expired, used or unknown in project ${projectId}. Use the code that My QR shows now.`,
    );
  }

  const {id, userId} = match.token;
  const {displayName, email} = await grantStaffRole(
    {auth: getAuth(app), db},
    userId,
  );
  await commitWrites(db, writer =>
    writer.update('qrTokens', id, {scanId: 'grant-staff'}),
  );
  console.log(`${displayName} (${email}) is now staff.`);
};

grantStaffByCode().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
