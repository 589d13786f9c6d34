// Stands for an imported image. Metro turns one into its numeric id in the asset registry.
module.exports = 1;
