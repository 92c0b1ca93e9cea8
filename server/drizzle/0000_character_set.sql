-- Tables inherit this character set. Some MySQL builds default to utf8mb3, which cannot store emoji.
ALTER DATABASE CHARACTER SET utf8mb4;
