// Metro turns a font file into an asset number.
module.exports = 1;
