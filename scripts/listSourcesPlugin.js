const {writeFileSync} = require('node:fs');

/**
 * A webpack plugin that lists, beside the output folder, every file that went
 * into it. Source maps would tell the same, at the price of a slower build.
 */
module.exports = function listSources(compiler) {
  compiler.hooks.afterEmit.tap('listSources', ({modules}) => {
    const sources = [...modules].flatMap(({resource}) => resource ?? []);
    writeFileSync(
      `${compiler.outputPath}.sources.json`,
      JSON.stringify({sources}),
    );
  });
};
