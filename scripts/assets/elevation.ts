// Builds assets/elevation.bin from ETOPO5 (NOAA, public domain). From the project's root:
//   apt-get download ferret-datasets && dpkg-deb -x ferret-datasets_*.deb ferret
//   npx tsx scripts/assets/elevation.ts ferret/usr/share/ferret-vis/data/etopo5.cdf
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { COARSE_GRID_FILE, aboveSeaFloorM, encodeCoarseGrid } from '@river-length/store';
import { NetCDFReader } from 'netcdfjs';

const etopo = new NetCDFReader(readFileSync(process.argv[2]));
const heightsM = etopo.getDataVariable('ROSE') as number[];
const columns = etopo.getDataVariable('ETOPO05_X').length;

writeFileSync(
  join('assets', COARSE_GRID_FILE),
  encodeCoarseGrid((row, column, point) => aboveSeaFloorM(heightsM[row * columns + column], point)),
);
