// Loaded into a server before its own code, to learn the most memory that it ever held.
process.on("exit", () => console.log(`peak: ${Math.round(process.resourceUsage().maxRSS / 1024)} MB`));
