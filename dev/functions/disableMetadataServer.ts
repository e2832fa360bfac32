// Imported first. Otherwise Google's auth library assumes that it runs in the
// cloud, and contacts the metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
delete process.env.K_SERVICE;

export {};
