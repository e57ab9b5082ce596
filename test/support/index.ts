export * from './admin';
export * from './client';
export * from './clock';
export * from './orders';
export * from './people';
export * from './server';
