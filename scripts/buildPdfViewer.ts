import { createHash } from "node:crypto";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { buildSync } from "esbuild";

const OUTPUT_PATH = "assets/generated/pdfViewer.html";
const PDFJS_DIRECTORY = dirname(require.resolve("pdfjs-dist/package.json"));
/** Scanned notes often hold JBIG2 or JPEG 2000 images. */
const DECODER_PATHS = ["wasm/jbig2.wasm", "wasm/openjpeg.wasm"];

const STYLE = `
  body { margin: 0; padding: 0 8px 80px; }
  section { position: relative; margin-bottom: 8px; background: white; box-shadow: 0 0 0 1px #0002; }
  canvas { position: absolute; width: 100%; height: 100%; }`;

function bundleScript(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    format: "iife",
    target: ["chrome100", "safari16"],
    // pdf.js reads import.meta only to locate files, and this page embeds them all.
    define: { "import.meta.url": '"file:///"' },
    logLevel: "error",
  });
  return outputFiles.map((file) => file.text).join("");
}

function embedFile(name: string, text: string): string {
  return `<script type="text/plain" id="${name}">${text}</script>`;
}

function embedBinaryFiles(): string[] {
  const fontPaths = readdirSync(join(PDFJS_DIRECTORY, "standard_fonts"))
    .filter((name) => !name.startsWith("LICENSE"))
    .map((name) => `standard_fonts/${name}`);
  return [...fontPaths, ...DECODER_PATHS].map((path) =>
    embedFile(basename(path), readFileSync(join(PDFJS_DIRECTORY, path), "base64")),
  );
}

/** No source in the policy is a network address, and the hash admits only the page's own script. */
function buildPage(): string {
  const script = bundleScript("src/services/files/pdf-page/main.ts");
  const worker = bundleScript(join(PDFJS_DIRECTORY, "legacy/build/pdf.worker.mjs"));
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash("sha256").update(script).digest("base64")}' 'wasm-unsafe-eval'`,
    "worker-src blob:",
    "style-src 'unsafe-inline'",
    "font-src data:",
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join("; ")}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
<style>${STYLE}</style>
</head>
<body>
${embedFile("pdf.worker.js", worker)}
${embedBinaryFiles().join("\n")}
<script>${script}</script>
</body>
</html>
`;
}

// Android's WebView cannot show a PDF, so the app bundles pdf.js as one self-contained page.
mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, buildPage());
