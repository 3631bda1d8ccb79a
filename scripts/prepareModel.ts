import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

import { runScript } from './runScript';

const ARCHIVE_ENTRY = 'fs/mobilenet_ssd_v2_coco_quant_postprocess.tflite';
const SOURCE_SHA256 = '7046f31a72ec0045a57b94199144c96cf5840c7dc106b808b64a1ed5559aa0cd';
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/models');

/** Field indices in the TFLite FlatBuffers schema. */
const FIELDS = {
  model: { operatorCodes: 1, subgraphs: 2, buffers: 4 },
  subgraph: { tensors: 0, outputs: 2, operators: 3 },
  operator: { inputs: 1 },
  tensor: { buffer: 2 },
  buffer: { data: 0 },
};

function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function followOffset(model: Buffer, position: number): number {
  return position + model.readUInt32LE(position);
}

function locateField(model: Buffer, table: number, fieldIndex: number): number {
  const vtable = table - model.readInt32LE(table);
  return table + model.readUInt16LE(vtable + 4 + 2 * fieldIndex);
}

/** Returns the position of the vector's length, which precedes its elements. */
function locateVector(model: Buffer, table: number, fieldIndex: number): number {
  return followOffset(model, locateField(model, table, fieldIndex));
}

function locateElement(vector: number, index: number): number {
  return vector + 4 + 4 * index;
}

function locateTable(model: Buffer, vector: number, index: number): number {
  return followOffset(model, locateElement(vector, index));
}

/**
 * Removes the final `TFLite_Detection_PostProcess` operator in place and makes its first two inputs, the box encodings
 * and the scores, the model's outputs. Returns its third input, the anchors.
 */
function removePostProcessing(model: Buffer): number[] {
  const root = followOffset(model, 0);
  const subgraph = locateTable(model, locateVector(model, root, FIELDS.model.subgraphs), 0);
  const operators = locateVector(model, subgraph, FIELDS.subgraph.operators);
  const lastOperator = locateTable(model, operators, model.readUInt32LE(operators) - 1);
  const inputs = locateVector(model, lastOperator, FIELDS.operator.inputs);
  const [encodingsIndex, scoresIndex, anchorsIndex] = [0, 1, 2].map((index) =>
    model.readInt32LE(locateElement(inputs, index)),
  );

  // The operator and its operator code are each the last element of their vector.
  for (const vector of [operators, locateVector(model, root, FIELDS.model.operatorCodes)]) {
    model.writeUInt32LE(model.readUInt32LE(vector) - 1, vector);
  }
  const outputs = locateVector(model, subgraph, FIELDS.subgraph.outputs);
  model.writeUInt32LE(2, outputs);
  model.writeInt32LE(encodingsIndex, locateElement(outputs, 0));
  model.writeInt32LE(scoresIndex, locateElement(outputs, 1));

  const tensor = locateTable(model, locateVector(model, subgraph, FIELDS.subgraph.tensors), anchorsIndex);
  const bufferIndex = model.readUInt32LE(locateField(model, tensor, FIELDS.tensor.buffer));
  const buffer = locateTable(model, locateVector(model, root, FIELDS.model.buffers), bufferIndex);
  const data = locateVector(model, buffer, FIELDS.buffer.data);
  return [...model.subarray(data + 4, data + 4 + model.readUInt32LE(data))];
}

async function main(): Promise<void> {
  const [archivePath] = process.argv.slice(2);
  if (archivePath === undefined) {
    throw new Error('Usage: npx tsx scripts/prepareModel.ts PLUGIN_ZIP (see assets/models/README.md)');
  }
  const entries = unzipSync(readFileSync(archivePath), { filter: ({ name }) => name === ARCHIVE_ENTRY });
  const model = Buffer.from(entries[ARCHIVE_ENTRY] ?? []);
  if (computeSha256(model) !== SOURCE_SHA256) {
    throw new Error(`${archivePath} must contain ${ARCHIVE_ENTRY} with SHA-256 ${SOURCE_SHA256}`);
  }

  const anchors = removePostProcessing(model);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'bird_detector.tflite'), model);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'anchors.json'), JSON.stringify(anchors));
  console.log(`bird_detector.tflite has SHA-256 ${computeSha256(model)}`);
}

runScript(main);
