import { useId } from 'react';

/** Ids are shared by every drawing on a web page, so each drawing needs its own. */
export const useSvgId = () => `svg${useId().replace(/\W/g, '')}`;
