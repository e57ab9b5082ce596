import type { Command } from 'commander';

export function addCourierCommands(_program: Command): void {}
