import { printer as phonePrinter } from '../../src/device/printer';

/**
 * A page cannot write a PDF by itself, so the file holds the HTML that a phone would print.
 * Open it and print it to see the PDF.
 */
export const printer = {
  ...phonePrinter,
  printToFile: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};
