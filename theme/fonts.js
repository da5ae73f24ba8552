/** Android picks a bundled typeface by family name alone, so each weight is its own family. */
export const fonts = {
  body: 'Jost_400Regular',
  label: 'Jost_500Medium',
  heading: 'Jost_600SemiBold',
  display: 'Jost_700Bold',
};
