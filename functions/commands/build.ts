import path from 'node:path';
import { buildFunctions } from '../build';

void buildFunctions({ outputDirectory: path.join(__dirname, '../dist') });
