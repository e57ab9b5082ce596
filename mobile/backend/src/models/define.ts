import { randomUUID } from 'node:crypto';
import { DataTypes, Model, Utils } from 'sequelize';
import type { ModelAttributeColumnOptions, ModelStatic, Optional, Sequelize } from 'sequelize';

/** A column that carries its TypeScript type, so that a model names each field once. */
interface Column<Value, MayOmit extends boolean> {
  options: ModelAttributeColumnOptions;
  types?: [Value, MayOmit];
}

type Columns = Record<string, Column<unknown, boolean>>;
type Fields<C extends Columns> = { [K in keyof C]: NonNullable<C[K]['types']>[0] };
type Omissible<C extends Columns> = {
  [K in keyof C]: C[K] extends Column<unknown, true> ? K : never;
}[keyof C];
type Instance<C extends Columns> = Model<Fields<C>, Optional<Fields<C>, Omissible<C>>> & Fields<C>;

const required = <Value>(type: DataTypes.DataType): Column<Value, false> => ({ options: { type } });
const generated = <Value>(options: ModelAttributeColumnOptions): Column<Value, true> => ({ options });

/** Constraints and defaults belong to the migrations. */
export const column = {
  id: generated<string>({ type: DataTypes.UUID, primaryKey: true, defaultValue: () => randomUUID() }),
  /** Insertion order, which is also the cursor of a paged list. */
  seq: generated<number>({ type: DataTypes.BIGINT }),
  now: generated<Date>({ type: DataTypes.DATE, defaultValue: () => new Date() }),
  uuid: required<string>(DataTypes.UUID),
  text: required<string>(DataTypes.TEXT),
  texts: required<string[]>(DataTypes.ARRAY(DataTypes.TEXT)),
  integer: required<number>(DataTypes.INTEGER),
  float: required<number>(DataTypes.DOUBLE),
  boolean: required<boolean>(DataTypes.BOOLEAN),
  date: required<Date>(DataTypes.DATE),
  oneOf: <Value extends string>() => required<Value>(DataTypes.TEXT),
  json: <Value>() => required<Value>(DataTypes.JSONB),
};

export const nullable = <Value>({ options }: Column<Value, false>) => generated<Value | null>(options);
export const defaulted = <Value>({ options }: Column<Value, false>) => generated<Value>(options);

const definitions: ((sequelize: Sequelize) => void)[] = [];

export function defineModel<C extends Columns>(tableName: string, columns: C): ModelStatic<Instance<C>> {
  class Table extends Model {}
  definitions.push((sequelize) => {
    const attributes = Object.fromEntries(
      Object.entries(columns).map(([name, { options }]) => [name, { ...options }]),
    );
    Table.init(attributes, {
      sequelize,
      tableName,
      modelName: tableName,
      underscored: true,
      timestamps: false,
    });
  });
  return Table as unknown as ModelStatic<Instance<C>>;
}

export function attachModels(sequelize: Sequelize): void {
  for (const define of definitions) define(sequelize);
}

/** The select list that gives a raw query's rows these fields of a model. */
export const selectList = (alias: string, fields: readonly string[]): string =>
  fields.map((name) => `${alias}.${Utils.underscoredIf(name, true)} AS "${name}"`).join(', ');
