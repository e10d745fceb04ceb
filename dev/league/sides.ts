import type { Role } from '@elevenfold/core';

/** The Monsoon Cup and everyone in it are made up. */
export const SIDES = [
  'Konkan Mariners',
  'Deccan Falcons',
  'Thar Scorpions',
  'Nilgiri Bisons',
  'Delta Tigers',
  'Malwa Monarchs',
] as const;
export type Side = (typeof SIDES)[number];

const GIVEN_NAMES = `Aarav Bilal Chirag Dev Eshan Farhan Gautam Hiren Ishaan Jai Kabir Laksh Manav Nikhil Omkar Pranav
  Rehan Samar Tejas Uday Vihaan Yash Zubin`.split(/\s+/);

const FAMILY_NAMES =
  `Acharya Bakshi Chitnis Dalvi Engti Fonseca Gokhale Hegde Irani Jamwal Kamath Lakra Mahanta Nadkarni
  Oberoi Palekar Qureshi Rathod Sarkar Talwar Uppal Vaidya Wadia Yadwad Zutshi Bhandari Chaudhuri Deshmukh Grewal Hazarika
  Kulkarni Lobo Mistry Naqvi Pillai Ranade Sequeira Thapa Venkataraman Barua Contractor Dhaliwal Menon`.split(/\s+/);

/** The usual XI first, then the bench. */
const ROLES_IN_ORDER = 'BAT AR WK BAT BOWL BAT BOWL AR BOWL BAT BOWL AR BOWL BAT WK BOWL AR BOWL'.split(' ') as Role[];

export const rosterOf = (side: Side) =>
  ROLES_IN_ORDER.map((role, standing) => {
    const serial = SIDES.indexOf(side) * ROLES_IN_ORDER.length + standing;
    const name = `${GIVEN_NAMES[(serial * 7) % GIVEN_NAMES.length]} ${FAMILY_NAMES[(serial * 5) % FAMILY_NAMES.length]}`;
    return { name, realTeam: side, role, standing };
  });
