import {useServices} from '@/services/ServicesContext';

import {useToast} from './useToast';

export function useOpenLink(): (url: string) => Promise<void> {
  const {links} = useServices();
  const showToast = useToast();
  return async url => {
    if (!(await links.openUrl(url))) {
      showToast('No app on this phone can open that link.', 'error');
    }
  };
}
