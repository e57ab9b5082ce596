import { Command } from 'commander';
import { addCampusCommands } from './campus.commands';
import { addCourierCommands } from './courier.commands';
import { addOrderCommands } from './order.commands';
import { addPlaceCommands } from './place.commands';
import { addReportCommands } from './report.commands';

/** The operator's commands, over a database that is already connected. A usage error is thrown. */
export function createProgram(): Command {
  const program = new Command('admin')
    .description('Operate Quadhop. It needs only DATABASE_URL.')
    .exitOverride();
  for (const add of [
    addCampusCommands,
    addPlaceCommands,
    addCourierCommands,
    addOrderCommands,
    addReportCommands,
  ])
    add(program);
  return program;
}
