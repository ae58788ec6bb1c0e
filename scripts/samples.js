const { readdirSync } = require('node:fs');
const path = require('node:path');

const SAMPLE_DIRECTORY = path.join(__dirname, '../dev/samples');

/** Complete inputs for each calculator: tool id to a list of field texts. */
const SAMPLES = Object.assign(
  {},
  ...readdirSync(SAMPLE_DIRECTORY).map(fileName =>
    require(path.join(SAMPLE_DIRECTORY, fileName)),
  ),
);

/** The preview's query string for a tool, with its first sample filled in. */
function createToolQuery(toolId) {
  return String(new URLSearchParams({ tool: toolId, ...SAMPLES[toolId]?.[0] }));
}

module.exports = { SAMPLES, createToolQuery };
