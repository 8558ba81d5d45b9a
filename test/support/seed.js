import createSeeder from '../../dev/seed/createSeeder.js';
import admin from './admin.js';

const seed = createSeeder(admin);

export default seed;
