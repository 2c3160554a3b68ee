/** Every imported SVG file renders as this host component. */
module.exports = 'SvgFile';
