const path = require('node:path');

/** Replaces Metro's `require.context`, which Jest lacks, with expo-router's equivalent for tests. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      const directory = JSON.stringify(path.resolve(path.dirname(filename), call.node.arguments[0].value));
      call.replaceWith(template.expression.ast(`require('expo-router/testing-library').getMockContext(${directory})`));
    },
  },
});
