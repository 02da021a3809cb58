import { queryOptions } from '@tanstack/react-query';
import { loadDrawings } from '../data/load-drawings';

export const drawingsQuery = queryOptions({ queryKey: ['drawings'], queryFn: loadDrawings });
