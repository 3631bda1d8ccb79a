import type { TwConfig } from 'twrnc';

declare const config: TwConfig;
export default config;
