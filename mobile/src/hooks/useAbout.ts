import { useQuery } from '@tanstack/react-query';
import { fetchAbout } from '@/api/about';

/** The support address and the server's version, once they are known. */
export const useAbout = () =>
  useQuery({ queryKey: ['about'], queryFn: fetchAbout, staleTime: Infinity }).data;
