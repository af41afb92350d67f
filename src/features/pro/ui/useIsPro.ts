import { useFeatures, useLive } from '../../../useFeatures';

export const useIsPro = () => useLive(useFeatures().pro.standing) === 'pro';
