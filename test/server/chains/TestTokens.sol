// SPDX-License-Identifier: MIT
pragma solidity ^0.8.0;

abstract contract TestToken {
    // Slot 0, which tests write directly.
    bool public isPaused;
    mapping(address => uint256) public balanceOf;

    event Transfer(address indexed from, address indexed to, uint256 value);

    /// Pays `to` out of nothing, with one event for each value.
    function mint(address to, uint256[] calldata values) external {
        for (uint256 index = 0; index < values.length; index++) {
            balanceOf[msg.sender] += values[index];
            moveTokens(msg.sender, to, values[index]);
        }
    }

    /// Other people's traffic, for benchmarks.
    function emitRandomTransfers(uint256 count) external {
        for (uint256 index = 0; index < count; index++) {
            uint256 seed = uint256(keccak256(abi.encode(block.number, index)));
            emit Transfer(address(uint160(seed)), address(uint160(seed >> 96)), 1);
        }
    }

    /// Like the real tokens, it needs no allowance to move zero.
    function transferFrom(address from, address to, uint256 value) external {
        require(value == 0);
        moveTokens(from, to, value);
    }

    function moveTokens(address from, address to, uint256 value) internal {
        require(!isPaused);
        balanceOf[from] -= value;
        balanceOf[to] += value;
        emit Transfer(from, to, value);
    }
}

contract USDT is TestToken {
    /// Returns nothing, like Tether's contract.
    function transfer(address to, uint256 value) external {
        moveTokens(msg.sender, to, value);
    }
}

contract USDC is TestToken {
    function transfer(address to, uint256 value) external returns (bool) {
        moveTokens(msg.sender, to, value);
        return true;
    }
}
