import type { Command } from 'commander';

export function addCampusCommands(_program: Command): void {}
