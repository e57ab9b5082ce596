export { expect, type Locator, type Page } from '@playwright/test';
export * from '../support';
export { test } from './fixtures';
export * from './phone';
export * from './providerPages';
export * from './shot';
