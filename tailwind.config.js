/** @type {import('twrnc').TwConfig} */
module.exports = {
  theme: {
    extend: {
      colors: {
        tracking: '#22EE77',
        peaking: '#FF2D2D',
        // The darkest grey with a contrast of 4.5:1 on black.
        dimmed: '#757575',
      },
      // Each Inter weight is its own font file, so `font-semibold` selects a family.
      fontFamily: {
        normal: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
      },
      fontSize: {
        '2xs': ['11px', { lineHeight: '14px' }],
        xs: ['12px', { lineHeight: '16px' }],
        caption: ['13px', { lineHeight: '18px' }],
        sm: ['14px', { lineHeight: '20px' }],
        base: ['16px', { lineHeight: '22px' }],
        lg: ['18px', { lineHeight: '24px' }],
        xl: ['20px', { lineHeight: '27px' }],
        '3xl': ['30px', { lineHeight: '36px', letterSpacing: '-0.6px' }],
        '4xl': ['36px', { lineHeight: '44px', letterSpacing: '-0.8px' }],
      },
    },
  },
};
