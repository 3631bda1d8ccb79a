import { create } from 'twrnc';

import tailwindConfig from '@/tailwind.config';

const tw = create(tailwindConfig);

export default tw;
