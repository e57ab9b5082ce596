import { PLACE_KINDS } from '@quadhop/contract';
import type { Command } from 'commander';
import type { Place } from '../models';
import { presentPlace } from '../presenters/campus';
import { findCampus } from '../services/campuses/find';
import {
  addPlace,
  editPlace,
  findPlace,
  placesOf,
  removePlace,
  type PlaceFields,
} from '../services/campuses/places';
import { placeKind, placeName } from '../services/campuses/values';
import { planPlaceImport } from '../services/imports/places';
import { CAMPUS_HELP, parsedAs, positionOptions, requireChanges } from './arguments';
import { recorded } from './audit';
import { readImportFile, runImport } from './importing';
import { listCommand, printRows, say, type ListOptions } from './output';

const CAMPUS = ['<campus>', CAMPUS_HELP] as const;
const PLACE = ['<place>', 'its id or name'] as const;
const KIND = ['--kind <kind>', PLACE_KINDS.join(', '), parsedAs(placeKind)] as const;

export function addPlaceCommands(program: Command): void {
  const places = program.command('places').description('keep a campus’s buildings and pickup places');
  const onCampus = (name: string, description: string) =>
    places
      .command(name)
      .description(description)
      .argument(...CAMPUS);

  onCampus('import', 'add and update places from a CSV file of name, lat, lng and optionally kind')
    .argument('<file>')
    .option('--dry-run', 'show what would change')
    .action(async (which: string, file: string, { dryRun }: { dryRun?: boolean }) => {
      const campus = await findCampus(which);
      await runImport('places import', async () => planPlaceImport(campus, await readImportFile(file)), {
        dryRun,
        subjectId: campus.id,
      });
    });

  listCommand(places, 'list', 'list a campus’s places')
    .argument(...CAMPUS)
    .action(async (which: string, options: ListOptions) => {
      printRows((await placesOf(await findCampus(which))).map(presentPlace), options, [
        'id',
        'name',
        'kind',
        'lat',
        'lng',
      ]);
    });

  positionOptions(onCampus('add', 'add a place'), { required: true })
    .argument('<name>', 'its name', parsedAs(placeName))
    .option(...KIND)
    .action(async (which: string, name: string, options: Omit<PlaceFields, 'name'>) => {
      const campus = await findCampus(which);
      const place = await recorded(
        'places add',
        ({ id }: Place) => ({ subjectId: id }),
        () => addPlace(campus, { ...options, name }),
      );
      say(`Added ${place.name} (${place.id}).`);
    });

  positionOptions(onCampus('edit', 'change a place; imports then leave it alone'))
    .argument(...PLACE)
    .option('--name <name>', 'its name', parsedAs(placeName))
    .option(...KIND)
    .action(async (which: string, text: string, options: Partial<PlaceFields>) => {
      const campus = await findCampus(which);
      const place = await findPlace(campus, text);
      await recorded('places edit', { subjectId: place.id }, () =>
        editPlace(campus, place, requireChanges(options)),
      );
      say(`Changed ${place.name}.`);
    });

  onCampus('remove', 'remove a place; orders keep their copy, and imports do not bring it back')
    .argument(...PLACE)
    .action(async (which: string, text: string) => {
      const place = await findPlace(await findCampus(which), text);
      await recorded('places remove', { subjectId: place.id }, () => removePlace(place));
      say(`Removed ${place.name}.`);
    });
}
