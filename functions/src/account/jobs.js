import { purgeAccount, resumeDeletions } from './deleteAll.js';

export const accountJobs = [
  { name: 'purgeAccount', run: purgeAccount },
  { name: 'resumeDeletions', schedule: '30 * * * *', run: resumeDeletions },
];
