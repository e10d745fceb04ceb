import { startStandIn } from '../standin/server';
import { launch } from './launch';

await launch(startStandIn);
