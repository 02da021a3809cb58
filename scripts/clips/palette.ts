/** One dark stage, which sits well on a light page and on a dark one. */
export const palette = {
  stage: '#21222C',
  floor: '#343746',
  frame: '#565B75',
  far: '#767EA3',
  farShorts: '#4B5680',
  shorts: '#6C7DB5',
  shirt: '#B4BDDF',
  near: '#F8F8F2',
  accent: '#BD93F9',
  farAccent: '#7C62A8',
};
