module.exports = {
  env: {node: true},
  settings: {'import/internal-regex': '^@/'},
};
