import { applications } from './applications';
import { auth } from './auth';
import { common } from './common';
import { customers } from './customers';
import { documents } from './documents';
import { home } from './home';
import { loans } from './loans';
import { recovery } from './recovery';
import { reports } from './reports';
import { settings } from './settings';
import { sync } from './sync';

export const es = { applications, auth, common, customers, documents, home, loans, recovery, reports, settings, sync };
