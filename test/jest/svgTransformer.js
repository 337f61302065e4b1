const path = require('node:path');

/** Renders `name.svg` as a host element with `testID="name"`. */
module.exports = {
  process(_source, filename) {
    const testId = JSON.stringify(path.basename(filename, '.svg'));
    return {
      code: `
        const {createElement} = require('react');
        exports.__esModule = true;
        exports.default = props =>
          createElement('Svg', {testID: ${testId}, ...props});
      `,
    };
  },
};
